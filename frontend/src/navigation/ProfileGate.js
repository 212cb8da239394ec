import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../components/BrandMark';
import { Page } from '../components/Page';
import { RequestFailure } from '../components/RequestFailure';
import { ScrollContent } from '../components/ScrollContent';
import { TopBar } from '../components/TopBar';
import { Button } from '../components/ui/Button';
import { Skeleton } from '../components/ui/Skeleton';
import { ProfileContext } from '../context/ProfileContext';
import { useConfirmSignOut } from '../hooks/useConfirmSignOut';
import { useProfileQueries } from '../hooks/useProfileQueries';
import { DASHBOARD_SKELETON } from '../screens/dashboard/dashboardSkeleton';

/** Renders `children` once the resident, the unit and the building are cached or fetched. */
export function ProfileGate({ residentId, children }) {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  const { residentQuery, unitQuery } = useProfileQueries(residentId);
  const resident = residentQuery.data;
  const unitAndBuilding = unitQuery.data;
  const profile = useMemo(() => ({ resident, ...unitAndBuilding }), [resident, unitAndBuilding]);

  if (resident && unitAndBuilding) {
    return <ProfileContext value={profile}>{children}</ProfileContext>;
  }

  const { error } = resident ? unitQuery : residentQuery;
  return (
    <Page>
      <TopBar title={t('common.appName')} leading={<BrandMark size={34} />} />
      {error ? (
        <ScrollContent
          footer={
            <Button
              label={t('common.signOut.action')}
              variant="secondary"
              onPress={confirmSignOut}
            />
          }
        >
          <RequestFailure error={error} />
        </ScrollContent>
      ) : (
        <Skeleton {...DASHBOARD_SKELETON} />
      )}
    </Page>
  );
}
