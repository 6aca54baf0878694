import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/feedback/Spinner';
import { Row } from '../../components/layout/Row';
import { Icon } from '../../components/primitives/Icon';
import {
  CHECK_LABELS,
  describeCheckResult,
  formatMeasurement,
} from '../../messages/self-test-messages';
import type { CheckId } from '../../services/self-test/check-list';
import type { CheckResult } from '../../services/self-test/check-result';

const STATUS_VIEWS = {
  pending: { text: 'Not run', name: 'circle', tone: 'secondary' },
  passed: { text: 'Passed', name: 'check-circle', tone: 'success' },
  failed: { text: 'Failed', name: 'x-circle', tone: 'danger' },
  skipped: { text: 'Skipped', name: 'minus-circle', tone: 'secondary' },
} as const;

interface CheckRowProps {
  readonly checkId: CheckId;
  readonly result: CheckResult | undefined;
  readonly isRunning: boolean;
  readonly isDisabled: boolean;
  readonly onPress?: () => void;
}

export function CheckRow({ checkId, result, isRunning, ...rowProps }: CheckRowProps): ReactElement {
  const label = CHECK_LABELS[checkId];
  const { text, ...iconProps } = STATUS_VIEWS[result?.status ?? 'pending'];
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
          <View accessible role="img" aria-label={`${label}: ${isRunning ? 'Running' : text}`}>
            {isRunning ? <Spinner /> : <Icon {...iconProps} />}
          </View>
        }
      />
    </View>
  );
}
