import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackupReminderCard } from '../backup/BackupReminderCard';
import { GalleryNotice } from '../backup/GalleryNotice';
import { PurgeFailureNotice } from '../entry/PurgeFailureNotice';
import { OnThisDayCard } from './OnThisDayCard';

interface GalleryCardsProps {
  /** True while the grid shows the whole vault, and the vault has items. */
  readonly isOverview: boolean;
}

/** The notices and cards between the folder chips and the grid. */
export function GalleryCards({ isOverview }: GalleryCardsProps): ReactElement {
  return (
    <View className="gap-2 px-4 pt-1.5">
      <PurgeFailureNotice />
      <GalleryNotice />
      {isOverview && <BackupReminderCard />}
      {isOverview && <OnThisDayCard />}
    </View>
  );
}
