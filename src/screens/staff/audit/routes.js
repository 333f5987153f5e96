import AuditLogScreen from './AuditLogScreen';

export const staffAuditRoutes = {
  AuditLog: {component: AuditLogScreen, path: 'staff/audit-log'},
};
