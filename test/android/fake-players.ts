import { EventEmitter } from 'expo';
import { useState } from 'react';
import { phone } from './fake-phone';

/** What expo-video's and expo-audio's players share. It loads at once and never advances. */
class FakePlayer extends EventEmitter {
  readonly status = 'readyToPlay';
  readonly isLoaded = true;
  readonly duration = 10;
  readonly availableVideoTracks = [{ isSupported: true }];
  currentTime = 0;
  playing = false;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  async seekTo(timeSec: number) {
    this.currentTime = timeSec;
  }
}

class FakeRecorder {
  uri: string | null = null;
  isRecording = false;

  async prepareToRecordAsync() {
    this.uri = phone.native.privateStorage.writeFile('cache/Audio/recording.m4a', 'audio');
  }

  record() {
    this.isRecording = true;
  }

  pause() {
    this.isRecording = false;
  }

  async stop() {
    this.pause();
  }

  getStatus() {
    return { durationMillis: 1000, metering: -20 };
  }
}

export const useFakePlayer = () => useState(() => new FakePlayer())[0];
export const useFakeRecorder = () => useState(() => new FakeRecorder())[0];
