import { useEffect, useState, type ReactElement } from 'react';
import type { SheetEntry } from '../../hooks/feedback/use-overlays';
import { SHEET_ANIMATION, SheetFrame } from './SheetFrame';

type SheetEntries = ReadonlyMap<string, SheetEntry>;

/** Keeps the frame of a removed sheet, without its content, until it has slid out. */
export function SheetStack({ entries }: { readonly entries: SheetEntries }): ReactElement {
  const openKeys = [...entries.keys()];
  const [frameKeys, setFrameKeys] = useState(openKeys);
  const newKeys = openKeys.filter((key) => !frameKeys.includes(key));
  if (newKeys.length > 0) setFrameKeys([...frameKeys, ...newKeys]);
  const hasClosingFrame = frameKeys.some((key) => !entries.has(key));

  useEffect(() => {
    if (!hasClosingFrame) return;
    const timer = setTimeout(() => setFrameKeys([...entries.keys()]), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [entries, hasClosingFrame]);

  return (
    <>
      {frameKeys.map((key) => (
        <SheetFrame
          key={key}
          entry={entries.get(key) ?? null}
          isTopmost={key === openKeys[openKeys.length - 1]}
        />
      ))}
    </>
  );
}
