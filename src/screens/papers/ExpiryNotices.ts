import { useSheets } from '../../components/sheets/use-sheets';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useItems } from '../../hooks/vault/use-items';
import { selectExpiringPapers } from '../../lib/catalog/papers/expiry';
import type { Item } from '../../lib/vault';
import { describeExpiringPapers, describeExpiry } from '../../messages/paper-messages';
import { t } from '../../messages/translate';
import { useStatusNotice } from '../status-notice';

const QUERY = { type: 'papers', sort: 'expiry' } as const;
const MAX_LISTED_COUNT = 50;

export function ExpiryNotices(): null {
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const now = new Date();
  const papers = selectExpiringPapers(useItems(QUERY), now);
  const openPaper = ({ id }: Item): void =>
    navigation.navigate('Viewer', { query: QUERY, itemId: id });

  function showPapers(): void {
    if (papers.length === 1) return openPaper(papers[0]!);
    showActions({
      title: t('papers.expiry.listTitle'),
      message: papers.length > MAX_LISTED_COUNT ? t('papers.expiry.listTruncated') : undefined,
      actions: papers.slice(0, MAX_LISTED_COUNT).map((paper) => ({
        icon: 'file-text',
        label: paper.name,
        description: describeExpiry(paper.expiresOn!, now),
        onPress: () => openPaper(paper),
      })),
    });
  }

  useStatusNotice(
    papers.length === 0
      ? null
      : {
          urgency: 'expiry',
          icon: 'clock',
          message: describeExpiringPapers(papers, now),
          action: { label: t('common.view'), onPress: showPapers },
        },
  );
  return null;
}
