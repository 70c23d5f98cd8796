import CentresScreen from './centresScreen';

export default {
  title: 'centreForm.title',
  icon: 'business-outline',
  order: 70,
  roles: ['staff'],
  screens: [{ name: 'ConsoleCentres', path: 'console/centres/:id?', component: CentresScreen }],
};
