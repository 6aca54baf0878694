import { setTimeout } from 'node:timers/promises';

import type { VisibleView } from './runtime/accessibility';
import type { RunningApp } from './start-app';

type TextPattern = string | RegExp;

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 30;
// Icons are characters of a font's private use area.
const ICON = /\p{Co}/gu;

const getRole = ({ props }: VisibleView) => props.role ?? props.accessibilityRole;
const getName = ({ props, text }: VisibleView) =>
  String(props.accessibilityLabel ?? text.replace(ICON, '').trim());
const isMatch = (text: string, pattern: TextPattern) =>
  typeof pattern === 'string' ? text === pattern : pattern.test(text);

function describeViews(views: readonly VisibleView[]): string {
  return views
    .filter((view) => getRole(view) || view.props.testID || /Text(Input)?$/.test(view.viewName))
    .map(
      (view) => `${getRole(view) ?? view.viewName} "${getName(view)}" ${view.props.testID ?? ''}`,
    )
    .join('\n');
}

/** Finds and operates views by their accessible names. Every method waits for its view. */
export class AppScreen {
  constructor(private readonly app: RunningApp) {}

  /** Polls until `getResult` returns a truthy value. An error of the app ends the wait. */
  async waitUntil<Result>(
    description: string,
    getResult: (views: VisibleView[]) => Result | Promise<Result>,
  ): Promise<NonNullable<Result>> {
    const deadlineMs = performance.now() + TIMEOUT_MS;
    for (;;) {
      const views = await this.app.runCommand('listVisibleViews');
      if (this.app.errors.length > 0) throw new Error(this.app.errors.splice(0).join('\n'));
      const result = await getResult(views);
      if (result) return result;
      if (performance.now() > deadlineMs) {
        throw new Error(`Timeout waiting for ${description}. Visible:\n${describeViews(views)}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  findView(description: string, isTarget: (view: VisibleView) => boolean): Promise<VisibleView> {
    return this.waitUntil(description, (views) => views.find(isTarget));
  }

  findText(pattern: TextPattern): Promise<VisibleView> {
    return this.findView(
      `text ${pattern}`,
      ({ viewName, text }) => viewName.endsWith('Text') && isMatch(text, pattern),
    );
  }

  /** Taps the topmost enabled view that `isTarget` accepts. */
  async tapView(description: string, isTarget: (view: VisibleView) => boolean): Promise<void> {
    await this.waitUntil(description, (views) => {
      const target = views.findLast((view) => isTarget(view) && !view.props.disabled);
      return target && this.app.runCommand('tapView', target.tag);
    });
  }

  pressControl(role: string, name: TextPattern): Promise<void> {
    return this.tapView(
      `${role} ${name}`,
      (view) => getRole(view) === role && isMatch(getName(view), name),
    );
  }

  async pressButtons(...names: TextPattern[]): Promise<void> {
    for (const name of names) await this.pressControl('button', name);
  }

  async fillField(label: TextPattern, text: string): Promise<void> {
    await this.waitUntil(`field ${label}`, (views) => {
      const field = views.findLast(
        (view) => view.viewName === 'AndroidTextInput' && isMatch(getName(view), label),
      );
      return field && this.app.runCommand('replaceText', field.tag, text);
    });
  }

  pressBack(): Promise<void> {
    return this.app.runCommand('emitDeviceEvent', 'hardwareBackPress');
  }
}
