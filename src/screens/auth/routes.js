import AuthLinkScreen from './AuthLinkScreen';
import CodeEntryScreen from './CodeEntryScreen';
import SignInScreen from './SignInScreen';
import SignUpReviewScreen from './SignUpReviewScreen';
import SignUpScreen from './SignUpScreen';

export const signedOutRoutes = {
  SignIn: {component: SignInScreen},
  SignUp: {component: SignUpScreen},
  CodeEntry: {component: CodeEntryScreen},
};

export const signUpReviewRoutes = {SignUpReview: {component: SignUpReviewScreen}};

export const authLinkRoutes = {AuthLink: {component: AuthLinkScreen, path: 'auth/link/:token'}};
