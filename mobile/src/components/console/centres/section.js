import CentresScreen from './centresScreen';

export default {
  title: 'centreForm.title',
  icon: 'business',
  order: 50,
  roles: ['staff'],
  screens: [{ name: 'ConsoleCentres', path: 'console/centres/:id?', component: CentresScreen }],
};
