import {useIsFocused, useNavigation} from '@react-navigation/native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import BuildingLibraryIcon from 'react-native-heroicons/outline/BuildingLibraryIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClipboardDocumentListIcon from 'react-native-heroicons/outline/ClipboardDocumentListIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';

import CountBadge from '../../../components/chips/CountBadge';
import ErrorState from '../../../components/feedback/ErrorState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useGetDashboardQuery, useGetReportSummaryQuery} from '../../../services/api';
import {SECOND_MS} from '../../../utils/dates';
import CheckinCards from './CheckinCards';
import CreateMenu from './CreateMenu';
import DashboardSkeleton from './DashboardSkeleton';
import EventSalesSection from './EventSalesSection';
import MemberOverview from './MemberOverview';
import RevenueChart from './RevenueChart';
import SetupChecklist from './SetupChecklist';

const POLLING_INTERVAL_MS = 15 * SECOND_MS;

export default function StaffToolsScreen() {
  const isFocused = useIsFocused();
  const pollingOptions = {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
  const dashboardQuery = useGetDashboardQuery(undefined, pollingOptions);
  const {currentData: dashboard, error, refetch} = dashboardQuery;
  const reportsQuery = useGetReportSummaryQuery(undefined, pollingOptions);
  useRefetchOnFocus(reportsQuery);

  if (error?.status === 403) {
    return (
      <Screen title="Staff tools">
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  // The rows stay outside the QueryBoundary, because the scanner must open without a connection.
  return (
    <Screen title="Staff tools" headerRight={<CreateMenu />}>
      <ScrollContent onRefresh={() => Promise.all([refetch(), reportsQuery.refetch()])}>
        <QueryBoundary query={dashboardQuery} skeleton={<DashboardSkeleton />}>
          {({remainingSetupSteps, members, events}) => (
            <>
              {remainingSetupSteps.length > 0 && (
                <SetupChecklist remainingSteps={remainingSetupSteps} />
              )}
              <MemberOverview members={members} />
              <CheckinCards events={events} />
            </>
          )}
        </QueryBoundary>
        <RowGroup>
          <AreaRow icon={CalendarDaysIcon} title="Events" routeName="StaffEvents" />
          <AreaRow icon={IdentificationIcon} title="Members" routeName="StaffMembers" />
          <AreaRow icon={NewspaperIcon} title="News" routeName="StaffNews" />
          <AreaRow icon={QrCodeIcon} title="Check-in scanner" routeName="CheckinEvents" />
          <AreaRow icon={BanknotesIcon} title="Payments" routeName="StaffPayments" />
          <AreaRow
            icon={FlagIcon}
            title="Reports"
            routeName="StaffReports"
            trailing={<CountBadge count={reportsQuery.data?.openCount} />}
          />
        </RowGroup>
        {dashboard?.revenue.map(revenue => (
          <RevenueChart key={revenue.currency} revenue={revenue} />
        ))}
        {dashboard?.events.length > 0 && <EventSalesSection events={dashboard.events} />}
        <Section title="Administration">
          <RowGroup>
            <AreaRow icon={RectangleStackIcon} title="Tiers and benefits" routeName="StaffTiers" />
            <AreaRow
              icon={BuildingLibraryIcon}
              title="Organization"
              routeName="OrganizationSettings"
            />
            <AreaRow icon={ClipboardDocumentListIcon} title="Audit log" routeName="AuditLog" />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

function AreaRow({routeName, ...rowProps}) {
  const navigation = useNavigation();

  return <ListRow chevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
