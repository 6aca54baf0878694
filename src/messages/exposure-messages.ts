import type { CameraDetails } from '../lib/media/metadata/camera-details';
import { formatDecimal } from './format';
import { t } from './translate';

/** Cameras show longer times as decimals: 1/4 s, but 0.3 s. */
const MAX_FRACTION_SEC = 0.25;

const formatTenths = (value: number): string => formatDecimal(value, 1);

function formatExposureTime(timeSec: number): string {
  const time = timeSec > MAX_FRACTION_SEC ? formatTenths(timeSec) : `1/${Math.round(1 / timeSec)}`;
  return t('viewer.exposure.seconds', { time });
}

/** "1/250 s · f/2.8 · ISO 160 · 23 mm", without the unknown parts. */
export function formatExposure(details: CameraDetails): string {
  const { exposureTimeSec, fNumber, iso, focalLengthMm } = details;
  return [
    exposureTimeSec && formatExposureTime(exposureTimeSec),
    fNumber && t('viewer.exposure.aperture', { fNumber: formatTenths(fNumber) }),
    iso && t('viewer.exposure.iso', { iso: String(iso) }),
    focalLengthMm && t('viewer.exposure.focalLength', { length: formatTenths(focalLengthMm) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
