import NewPasswordScreen from "./NewPasswordScreen";
import ResetRequestScreen from "./ResetRequestScreen";
import SignInScreen from "./SignInScreen";
import SignUpScreen from "./SignUpScreen";

export const AUTH_ROUTES = [
    { name: "SignIn", component: SignInScreen },
    { name: "SignUp", component: SignUpScreen },
    { name: "ResetRequest", component: ResetRequestScreen },
    { name: "NewPassword", component: NewPasswordScreen },
];
