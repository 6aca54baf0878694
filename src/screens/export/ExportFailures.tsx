import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/primitives/Text';
import { describeExportFailure, formatExportSummary } from '../../messages/export-messages';
import { t } from '../../messages/translate';
import type { ExportSummary } from '../../services/export/export-job';

interface ExportFailuresProps {
  readonly summary: ExportSummary;
  readonly onClose: () => void;
}

export function ExportFailures({ summary, onClose }: ExportFailuresProps): ReactElement {
  const unlistedCount = summary.failedCount - summary.failures.length;
  return (
    <View className="px-1.5">
      <Text variant="secondary" tone="secondary" className="px-4.5 pb-2">
        {t('operations.countsSentence', { counts: formatExportSummary(summary) })}
      </Text>
      {summary.failures.map(({ id, name, code }) => (
        <Row
          key={id}
          icon="alert-circle"
          iconTone="danger"
          label={name}
          description={describeExportFailure(code)}
        />
      ))}
      {unlistedCount > 0 && (
        <Row
          icon="more-horizontal"
          label={t('exporting.failures.unlisted', { count: unlistedCount })}
        />
      )}
      <Button label={t('exporting.failures.close')} onPress={onClose} className="mx-4.5 mt-2" />
    </View>
  );
}
