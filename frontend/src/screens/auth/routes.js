import SignInScreen from "./SignInScreen";

export const AUTH_ROUTES = [{ name: "SignIn", component: SignInScreen }];
