import SignInScreen from './SignInScreen';

export const signedOutRoutes = {SignIn: {component: SignInScreen}};

export const authLinkRoutes = {};
