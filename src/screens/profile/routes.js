import EditProfileScreen from './EditProfileScreen';
import ProfileSetupScreen from './ProfileSetupScreen';

export const profileSetupRoutes = {ProfileSetup: {component: ProfileSetupScreen}};

export const profileRoutes = {EditProfile: {component: EditProfileScreen}};
