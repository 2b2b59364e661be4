import EmailCodeScreen from './screens/EmailCodeScreen';
import PasswordResetScreen from './screens/PasswordResetScreen';
import PasswordSignInScreen from './screens/PasswordSignInScreen';
import PasswordSignUpScreen from './screens/PasswordSignUpScreen';
import WelcomeScreen from './screens/WelcomeScreen';

const stages = ['signedOut'];

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, stages },
  { name: 'EmailCode', component: EmailCodeScreen, stages },
  { name: 'PasswordSignIn', component: PasswordSignInScreen, stages },
  { name: 'PasswordSignUp', component: PasswordSignUpScreen, stages },
  { name: 'PasswordReset', component: PasswordResetScreen, stages },
];
