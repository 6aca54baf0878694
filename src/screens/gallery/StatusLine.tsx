import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStatusNotices, type StatusNotice } from '../status-notice';
import { t } from '../../messages/translate';
import { joinPhrases } from '../../messages/list-messages';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

/** Leaves the first photos on a small screen. */
const MAX_FONT_SCALE = 1.6;
/** Reversed, so that the texts are in the order of the button's label. */
const ROW_CLASS = 'flex-row-reverse items-center gap-2 py-2';
const STACK_CLASS = 'flex-col-reverse py-2.5';
const END_BUTTON_CLASS = 'min-h-11 min-w-11 items-center justify-center';

interface NoticeRowProps {
  readonly notice: StatusNotice;
  /** Replaces the notice's dismiss button. */
  readonly endButton?: ReactNode;
  readonly onBeforeAction?: () => void;
}

/** 36 high, inside touch targets of 44. */
function NoticeRow({ notice, endButton, onBeforeAction }: NoticeRowProps): ReactElement {
  const { icon, message, action, dismissal } = notice;
  const isDamage = notice.urgency === 'damage';
  const surfaceClass = isDamage ? 'border-danger bg-danger-surface' : 'border-border bg-surface';
  const isStacked = useHasLargeText();
  const contentClass = `min-h-11 flex-1 pl-3 ${isStacked ? STACK_CLASS : ROW_CLASS} ${endButton || dismissal ? '' : 'pr-3'}`;
  const content = (
    <View className={`flex-row items-center gap-2 ${isStacked ? '' : 'flex-1'}`}>
      <Icon name={icon} size={15} tone={isDamage ? 'danger' : 'secondary'} />
      <Text
        aria-live="polite"
        variant="footnote"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
  return (
    <View className="flex-row items-center">
      <View className={`absolute inset-x-0 inset-y-1 rounded-tile border ${surfaceClass}`} />
      {action ? (
        <Touchable
          aria-label={joinPhrases([action.label, message])}
          onPress={() => {
            onBeforeAction?.();
            action.onPress();
          }}
          className={contentClass}
        >
          <Text
            isBold
            variant="footnote"
            tone={isDamage ? 'danger' : 'accent'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={isStacked ? 'pl-[23px]' : 'max-w-[40%] text-right'}
          >
            {action.label}
          </Text>
          {content}
        </Touchable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {endButton ||
        (dismissal && (
          <Touchable
            aria-label={dismissal.label}
            onPress={() => dismissal.onPress()}
            className={END_BUTTON_CLASS}
          >
            <Icon name="x" size={16} tone="secondary" />
          </Touchable>
        ))}
    </View>
  );
}

function NoticeList({ onClose }: { readonly onClose: () => void }): ReactElement {
  const notices = useStatusNotices();
  const isEmpty = notices.length === 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);
  return (
    <View className="gap-1 px-4 pb-2">
      {notices.map((notice) => (
        <NoticeRow key={notice.message} notice={notice} onBeforeAction={onClose} />
      ))}
    </View>
  );
}

/** The most urgent notice. A button at its end lists them all. */
export function StatusLine({ className }: { readonly className: string }): ReactElement | null {
  const { showSheet } = useSheets();
  const [notice, ...otherNotices] = useStatusNotices();
  if (!notice) return null;

  const showNotices = (): void =>
    void showSheet({ title: t('gallery.notices.title') }, (closeSheet) => (
      <NoticeList onClose={() => closeSheet(null)} />
    ));
  const listButton = otherNotices.length > 0 && (
    <Touchable
      aria-label={t('gallery.notices.showAll', { otherCount: otherNotices.length })}
      onPress={showNotices}
      className={END_BUTTON_CLASS}
    >
      <View className="rounded-full bg-fill px-1.5 py-0.5">
        <Text isMono variant="caption" maxFontSizeMultiplier={1.3}>
          +{otherNotices.length}
        </Text>
      </View>
    </Touchable>
  );
  return (
    <View testID="status-line" className={className}>
      <NoticeRow notice={notice} endButton={listButton} />
    </View>
  );
}
