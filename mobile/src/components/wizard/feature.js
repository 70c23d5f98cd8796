import AfterWizard from './afterWizard';
import EditCriteriaScreen from './editCriteriaScreen';
import EditProfileScreen from './editProfileScreen';
import WizardScreen from './wizardScreen';

export default {
  Provider: AfterWizard,
  screens: [
    {
      name: 'Wizard',
      path: 'welcome',
      component: WizardScreen,
      audiences: ['newcomer'],
      first: true,
    },
    { name: 'EditProfile', path: 'me/profile', component: EditProfileScreen },
    { name: 'EditCriteria', path: 'me/criteria', component: EditCriteriaScreen },
  ],
};
