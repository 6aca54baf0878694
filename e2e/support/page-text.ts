import type { Page } from '@playwright/test';
import { PLACEHOLDER_PATTERN, readMessages } from '../../test/support/message-catalogs';

/** Between the sentences and list parts that screens join. */
const SEPARATOR_PATTERNS = [/( · )/, /(?<=[.?])( )/, /(, )/];

interface ReactFiber {
  readonly return: ReactFiber | null;
  readonly memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

function createTranslator(language: string) {
  const messages = readMessages(language);
  const translations = new Set(messages.values());
  const getLiteralText = (text: string) => text.replace(PLACEHOLDER_PATTERN, '');
  const rules = [...readMessages('en')]
    .filter(([key, text]) => messages.has(key) && /[a-z]{2}/i.test(getLiteralText(text)))
    .sort(([, left], [, right]) => getLiteralText(right).length - getLiteralText(left).length)
    .map(([key, text]) => {
      const source = text
        .replace(/[.?+*()[\]]/g, '\\$&')
        .replace(
          PLACEHOLDER_PATTERN,
          (_, name) => `(?<${name}>${name === 'count' ? '[\\d,]+' : '(?:(?![.?] | · ).)+'})`,
        );
      const replacement = messages.get(key)!.replace(PLACEHOLDER_PATTERN, '$$<$1>');
      return { pattern: new RegExp(`^${source}$`), replacement };
    });

  return function translateText(text: string): string {
    if (translations.has(text)) return text;
    const rule = rules.find(({ pattern }) => pattern.test(text));
    if (rule) return text.replace(rule.pattern, rule.replacement);
    const parts = SEPARATOR_PATTERNS.map((pattern) => text.split(pattern)).find(
      ({ length }) => length > 1,
    );
    return parts?.map((part, index) => (index % 2 ? part : translateText(part))).join('') ?? text;
  };
}

/**
 * Translates the English that open sheets and toasts keep after a change of language. Resolves to a
 * function that restores it.
 */
export async function translatePageText(page: Page, language: string) {
  const entries = await page.evaluateHandle(() => {
    const walker = document.createTreeWalker(
      document.getElementById('root')!,
      NodeFilter.SHOW_TEXT,
    );
    const nodes: Node[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return nodes.map((node) => ({ node, text: node.nodeValue! }));
  });
  const texts = await entries.evaluate((list) => list.map(({ text }) => text));
  const translatedTexts = texts.map(createTranslator(language));
  const replaceTexts = (oldTexts: string[], newTexts: string[]) =>
    entries.evaluate(
      (list, change) =>
        list.forEach(({ node }, index) => {
          // React may have written a newer text.
          if (node.nodeValue === change.oldTexts[index]) node.nodeValue = change.newTexts[index]!;
        }),
      { oldTexts, newTexts },
    );
  await replaceTexts(texts, translatedTexts);
  return () => replaceTexts(translatedTexts, texts);
}

/**
 * Scales font sizes and line heights, also of text that mounts later, until the returned function
 * is called. react-native-web drops the props that limit scaling, so they are read from React.
 */
export async function scalePageText(page: Page, fontScale: number) {
  const stopScaling = await page.evaluateHandle((systemScale) => {
    const root = document.getElementById('root')!;
    let animations: Animation[] = [];

    function getScale(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!;
      for (
        let fiber: ReactFiber | null = Reflect.get(element, fiberKey);
        fiber;
        fiber = fiber.return
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

    const resetSizes = () => animations.forEach((animation) => animation.cancel());

    // An animation overrides a style without changing the attribute that React owns.
    function scaleSizes() {
      resetSizes();
      animations = [...root.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const scaleLength = (length: string) =>
            length === 'normal' ? length : `${parseFloat(length) * getScale(element)}px`;
          return {
            element,
            style: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
          };
        })
        .map(({ element, style }) => element.animate([style, style], { fill: 'both' }));
    }

    const observer = new MutationObserver(scaleSizes);
    observer.observe(root, { childList: true, subtree: true });
    scaleSizes();
    return () => {
      observer.disconnect();
      resetSizes();
    };
  }, fontScale);
  return () => stopScaling.evaluate((stop) => stop());
}
