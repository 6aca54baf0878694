import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/feedback/Spinner';
import { Row } from '../../components/layout/Row';
import { Icon } from '../../components/primitives/Icon';
import { describeCheckResult, formatMeasurement } from '../../messages/self-test-messages';
import { t } from '../../messages/translate';
import type { CheckId } from '../../services/self-test/check-list';
import type { CheckResult } from '../../services/self-test/check-result';

const STATUS_ICONS = {
  pending: { name: 'circle', tone: 'secondary' },
  passed: { name: 'check-circle', tone: 'success' },
  failed: { name: 'x-circle', tone: 'danger' },
  skipped: { name: 'minus-circle', tone: 'secondary' },
} as const;

interface CheckRowProps {
  readonly checkId: CheckId;
  readonly result: CheckResult | undefined;
  readonly isRunning: boolean;
  readonly isDisabled: boolean;
  readonly onPress?: () => void;
}

export function CheckRow({ checkId, result, isRunning, ...rowProps }: CheckRowProps): ReactElement {
  const label = t(`support.check.${checkId}`);
  const status = result?.status ?? 'pending';
  const statusText = t(`support.status.${isRunning ? 'running' : status}`);
  return (
    <View testID={`check-${checkId}`}>
      <Row
        {...rowProps}
        label={label}
        icon={rowProps.onPress && 'play-circle'}
        iconTone="accent"
        value={formatMeasurement(checkId, result)}
        isValueMono
        description={describeCheckResult(checkId, result)}
        trailing={
          <View accessible role="img" aria-label={`${label}: ${statusText}`}>
            {isRunning ? <Spinner /> : <Icon {...STATUS_ICONS[status]} />}
          </View>
        }
      />
    </View>
  );
}
