import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Notice } from '../../../components/feedback/Notice';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { UnavailableItem } from '../../../components/media/UnavailableItem';
import { useLayoutSize } from '../../../hooks/layout/use-layout-size';
import { useSession } from '../../../hooks/session/use-session';
import { runAndClose } from '../../../lib/byte-io';
import { DocumentError } from '../../../lib/documents/document-error';
import { readDocumentBlocks, type ReadableFormat } from '../../../lib/reading/document-blocks';
import type { ReadableDocument } from '../../../lib/reading/readable-document';
import { TextFinder, type TextMatch } from '../../../lib/reading/text-finder';
import { t } from '../../../messages/translate';
import type { PageProps } from '../../viewer/page-props';
import { PageControls } from '../../viewer/PageControls';
import { BlockList } from './BlockList';
import { FindBar } from './FindBar';
import { useLoadedValue } from './use-loaded-value';

const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 152;

const listTexts = ({ blocks }: ReadableDocument): string[] => blocks.map(({ text }) => text);

interface LoadedTextProps extends PageProps {
  readonly document: ReadableDocument;
  readonly initialMatch: TextMatch | null;
}

function LoadedText(props: LoadedTextProps): ReactElement {
  const { document, onTap, onOpenExternally } = props;
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [isFinding, setIsFinding] = useState(false);
  const [match, setMatch] = useState(props.initialMatch);
  const tapGesture = Gesture.Tap()
    .enabled(!isFinding)
    .maxDistance(8)
    .runOnJS(true)
    .onStart(() => onTap());

  const notice = document.isTruncated ? <Notice message={t('papers.reader.truncated')} /> : null;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isFinding && (
        <FindBar
          loadTexts={() => listTexts(document)}
          isPartial={document.isTruncated}
          hasExcerpt={false}
          onSelectMatch={setMatch}
          onOpenChange={props.onFindChange}
          onClose={() => {
            setIsFinding(false);
            setMatch(null);
          }}
        />
      )}
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} className="flex-1" onLayout={handleLayout}>
          {size && (
            <BlockList
              blocks={document.blocks}
              match={match}
              width={size.width}
              paddingTop={isFinding ? 0 : HEADER_HEIGHT}
              paddingBottom={insets.bottom + FOOTER_HEIGHT}
              notice={notice}
              onWideChange={props.onZoomChange}
            />
          )}
        </View>
      </GestureDetector>
      <PageControls>
        <FloatingSurface shape="capsule" className="flex-row items-center self-end">
          {document.isTruncated && onOpenExternally && (
            <Button variant="plain" label={t('common.openWith')} onPress={onOpenExternally} />
          )}
          <IconButton
            variant="plain"
            icon="search"
            label={t('papers.find.title')}
            onPress={() => setIsFinding(true)}
          />
        </FloatingSurface>
      </PageControls>
    </View>
  );
}

/** A text, Markdown, CSV, .docx or .odt file. Its content stays in memory. */
export function TextContent(props: PageProps & { readonly format: ReadableFormat }): ReactElement {
  const { item, format, target } = props;
  const { vault } = useSession();
  const { value, error } = useLoadedValue(async (signal) => {
    const document = await runAndClose(await vault.openItem(item), (reader) =>
      readDocumentBlocks(reader, format, signal),
    );
    if (!target?.findText) return { document, initialMatch: null };
    const finder = await TextFinder.createFinder(listTexts(document), signal);
    return { document, initialMatch: finder.locateFirstWords(target.findText) };
  });

  const unavailableProps = { ...props, error: null };
  if (error instanceof DocumentError) {
    return (
      <UnavailableItem {...unavailableProps} title={t(`papers.documentError.${error.code}`)} />
    );
  }
  if (error !== null) return <UnavailableItem {...unavailableProps} error={error} />;
  if (!value) return <LoadingState label={t('common.loading')} />;
  if (value.document.blocks.length === 0) {
    return <UnavailableItem {...unavailableProps} title={t('papers.reader.noText')} />;
  }
  return <LoadedText {...props} {...value} />;
}
