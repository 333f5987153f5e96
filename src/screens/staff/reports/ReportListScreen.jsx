import {useEffect, useState} from 'react';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import {useDispatch} from 'react-redux';

import EmptyState from '../../../components/feedback/EmptyState';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import CardSkeleton from '../../../components/skeletons/CardSkeleton';
import {useListReportsInfiniteQuery} from '../../../services/api';
import ReportCard from './ReportCard';
import {deleteReportImages} from './reportImages';
import ResolutionSheet from './ResolutionSheet';

const STATUS_OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'resolved', label: 'Resolved'},
];

export default function ReportListScreen() {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('open');
  const [sheet, setSheet] = useState(null);
  const reportsQuery = useListReportsInfiniteQuery({status});

  useEffect(() => () => dispatch(deleteReportImages()), [dispatch]);

  const emptyState =
    status === 'open' ? (
      <EmptyState
        icon={ShieldCheckIcon}
        title="No open reports"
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
        header={<SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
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
