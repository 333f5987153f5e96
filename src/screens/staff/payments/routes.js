import PaymentsScreen from './PaymentsScreen';

export const staffPaymentsRoutes = {
  StaffPayments: {component: PaymentsScreen, path: 'staff/payments'},
};
