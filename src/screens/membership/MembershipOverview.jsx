import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import Button from '../../components/buttons/Button';
import Banner from '../../components/feedback/Banner';
import QrCode from '../../components/graphics/QrCode';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import {BENEFIT_ICONS} from '../../components/membership/benefitIcons';
import DuesHistory from '../../components/membership/DuesHistory';
import MembershipCard from '../../components/membership/MembershipCard';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/text/Text';
import {useGetMembershipQuery, useGetOrganizationQuery} from '../../services/api';
import {formatCalendarDate, SECOND_MS} from '../../utils/dates';
import {hasMemberRights} from '../../utils/membership';
import DuesInvoice from './DuesInvoice';
import RenewalCard from './RenewalCard';

const POLLING_INTERVAL_MS = 5 * SECOND_MS;

/** @param {{membership: import('../../utils/membership').Membership}} props */
export default function MembershipOverview({membership, checkout, onRefresh}) {
  const {data: organization} = useGetOrganizationQuery();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);
  const {benefits, graceEndDate, invoice, payments, status, verificationUrl} = membership;
  const isPaymentPending = payments.some(payment => payment.status === 'pending');
  useGetMembershipQuery(undefined, {
    skip: !isPaymentPending,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <ScrollContent onRefresh={onRefresh}>
      <MembershipCard
        membership={membership}
        logoUrl={organization?.logoUrl}
        accessibilityHint="Enlarges the QR code"
        onPress={() => setIsQrCodeVisible(true)}
      />
      {status === 'grace' && (
        <Banner
          tone="warning"
          message={`Your benefits continue through ${formatCalendarDate(graceEndDate)}.`}
        />
      )}
      {isPaymentPending && (
        <Banner
          tone="warning"
          icon={ClockIcon}
          title="Your payment is being processed."
          message="You don’t need to pay again."
        />
      )}
      {!isPaymentPending && !invoice && <RenewalCard membership={membership} checkout={checkout} />}
      {!isPaymentPending && invoice && <DuesInvoice membership={membership} checkout={checkout} />}
      {benefits.length > 0 && (
        <Section title={hasMemberRights(membership) ? 'Your benefits' : 'Member benefits'}>
          <RowGroup>
            {benefits.map(({id, icon, title, description}) => (
              <ListRow
                key={id}
                icon={BENEFIT_ICONS[icon].icon}
                hasIconCircle
                title={title}
                subtitle={description}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <DuesHistory title="Renewal history" payments={payments} />
      <BottomSheet
        isVisible={isQrCodeVisible}
        title="Verify membership"
        footer={
          <Button label="Done" variant="secondary" onPress={() => setIsQrCodeVisible(false)} />
        }
        onClose={() => setIsQrCodeVisible(false)}>
        <QrCode value={verificationUrl} size={264} label="Enlarged membership QR code" />
        <Text color="textSecondary" style={styles.explanation}>
          Any phone camera can read this code. It shows your name, tier and current status.
        </Text>
      </BottomSheet>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  explanation: {textAlign: 'center'},
});
