import type { RecordingOptions } from 'expo-audio';
import { useState } from 'react';
import { createAdts, createUnfinishedMp4 } from '../support/create-media-files';
import { phone } from './fake-phone';
import { FakePlayer } from './fake-player';

type StatusListener = (status: { hasError: boolean }) => void;

/** Its file has 100 frames and part of another from the start, and is never finalized. */
export class FakeRecorder {
  uri: string | null = null;
  isRecording = false;
  private isPaused = false;
  private isPrepared = false;
  private isAtSizeLimit = false;

  constructor(
    private readonly options: RecordingOptions,
    private readonly onStatus: StatusListener,
  ) {}

  async prepareToRecordAsync(options = this.options) {
    if (this.isPrepared) throw new Error('recorder is already prepared');
    this.isPrepared = true;
    const { directory, extension, outputFormat, maxFileSize } = { ...options, ...options.android };
    const bytes =
      outputFormat === 'aac_adts' ? createAdts(101).subarray(0, -50) : await createUnfinishedMp4();
    this.isAtSizeLimit = bytes.length > (maxFileSize ?? Infinity);
    this.uri = phone.native.privateStorage.writeFile(
      `${directory === 'document' ? 'files' : 'cache'}/Audio/recording${extension}`,
      bytes.subarray(0, maxFileSize),
    );
  }

  record() {
    this.isRecording = true;
    this.isPaused = false;
    if (this.isAtSizeLimit) this.onStatus({ hasError: true });
  }

  pause() {
    this.isRecording = false;
    this.isPaused = true;
  }

  /** As in Android's ADTS writer, it never returns during a pause. */
  async stop() {
    if (this.isPaused) await new Promise(() => {});
    this.isRecording = this.isPrepared = false;
  }

  getStatus() {
    return { durationMillis: 1000, metering: -20 };
  }
}

export const useFakePlayer = () => useState(() => new FakePlayer())[0];
export const useFakeVideoPlayer = (_source: unknown, setUpPlayer?: (player: FakePlayer) => void) =>
  useState(() => {
    const player = new FakePlayer();
    setUpPlayer?.(player);
    return player;
  })[0];
export const useFakeRecorder = (options: RecordingOptions, onStatus: StatusListener) =>
  useState(() => new FakeRecorder(options, onStatus))[0];
