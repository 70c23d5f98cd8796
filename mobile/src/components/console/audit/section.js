import AuditScreen from './auditScreen';

export default {
  title: 'auditLog.title',
  icon: 'reader-outline',
  order: 90,
  roles: ['staff'],
  screens: [{ name: 'ConsoleAudit', path: 'console/audit', component: AuditScreen }],
};
