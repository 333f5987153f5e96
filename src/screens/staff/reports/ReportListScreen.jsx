import {useEffect, useState} from 'react';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import {useDispatch} from 'react-redux';

import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import CardSkeleton from '../../../components/skeletons/CardSkeleton';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useGetReportSummaryQuery, useListReportsInfiniteQuery} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import ReportCard from './ReportCard';
import {deleteReportImages} from './reportImages';
import ResolutionSheet from './ResolutionSheet';

const STATUS_OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'resolved', label: 'Resolved'},
];

export default function ReportListScreen({navigation}) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('open');
  const [sheet, setSheet] = useState(null);
  const reportsQuery = useListReportsInfiniteQuery({status});
  const summaryQuery = useGetReportSummaryQuery();
  const unreviewableCount = summaryQuery.data?.unreviewableCount ?? 0;
  useRefetchOnFocus(summaryQuery);

  useEffect(() => () => dispatch(deleteReportImages()), [dispatch]);

  const emptyState =
    status === 'open' ? (
      <EmptyState
        icon={ShieldCheckIcon}
        title={unreviewableCount > 0 ? 'No other open reports' : 'No open reports'}
        message="When someone reports a person or a message, it waits here for your decision."
        action={{label: 'See resolved reports', onPress: () => setStatus('resolved')}}
      />
    ) : (
      <EmptyState
        icon={FlagIcon}
        title="No resolved reports"
        message="Each report appears here with its outcome once staff decide."
        action={{label: 'See open reports', onPress: () => setStatus('open')}}
      />
    );

  return (
    <Screen title="Reports">
      <PagedList
        variant="cards"
        query={reportsQuery}
        header={
          <>
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            {status === 'open' && unreviewableCount > 0 && (
              <Banner
                tone="warning"
                title={`A second staff member must review ${formatCount(unreviewableCount, 'report')}.`}
                message="You can’t see or decide a report about yourself. Give someone you trust the staff role."
                action={{
                  label: 'Open Members',
                  onPress: () => navigation.navigate('StaffMembers'),
                }}
              />
            )}
          </>
        }
        renderItem={report => (
          <ReportCard
            report={report}
            onResolve={resolution => setSheet({isVisible: true, report, resolution})}
          />
        )}
        skeleton={<CardSkeleton isInline />}
        emptyState={emptyState}
      />
      {sheet && (
        <ResolutionSheet {...sheet} onClose={() => setSheet({...sheet, isVisible: false})} />
      )}
    </Screen>
  );
}
