import AuditScreen from './auditScreen';

export default {
  title: 'auditLog.title',
  icon: 'reader',
  order: 51,
  roles: ['staff'],
  screens: [{ name: 'ConsoleAudit', path: 'console/audit', component: AuditScreen }],
};
