import ResetPasswordScreen from './resetPasswordScreen';
import SignInScreen from './signInScreen';
import SignUpScreen from './signUpScreen';

export default {
  screens: [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen, audiences: ['guest'], first: true },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen, audiences: ['guest'] },
    {
      name: 'ResetPassword',
      path: 'reset-password',
      component: ResetPasswordScreen,
      audiences: ['guest'],
    },
  ],
};
