import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SMALLEST_GROUP } from '@investor-network/contract/investors';
import { listingReportRoutes } from '@investor-network/contract/listing-report';
import { Banner, ErrorBanner } from '@/components/Banner';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { Spinner } from '@/components/states';
import { SectionLabel } from '@/components/Text';
import { call } from '@/services/api';
import { reportKey } from '../queries';

/** Whom another period could reach, said plainly even where that loses the sale. */
export function Forecast({ projectId: id }: { projectId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: [...reportKey(id), 'forecast'],
    queryFn: ({ signal }) => call(listingReportRoutes.forecast, { params: { id }, signal }),
    gcTime: 0,
  });
  if (!data) return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />;
  const { audience } = data;
  return (
    <View style={layout.stack}>
      <SectionLabel>{t('investors.forecast.title')}</SectionLabel>
      {!audience && <Banner inset message={t('investors.forecast.few', { count: SMALLEST_GROUP })} />}
      {audience?.nearlyAllHaveSeen && <Banner inset message={t('investors.forecast.nearlyAll')} />}
      {audience && (
        <>
          <Point icon="groups">
            {t('investors.forecast.notOpened', { count: audience.notOpened, fit: audience.fit })}
          </Point>
          <Point icon="person-add-alt">
            {t('investors.forecast.joined', { count: audience.joinedSince })}
          </Point>
        </>
      )}
    </View>
  );
}
