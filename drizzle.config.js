export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './backend/app/models/tables/*.js',
  out: './backend/migrations',
};
