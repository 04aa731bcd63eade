export const AUTH_ROUTES = [
    { name: "SignIn", getComponent: () => require("./SignInScreen").default },
    { name: "SignUp", getComponent: () => require("./SignUpScreen").default },
    { name: "ResetRequest", getComponent: () => require("./ResetRequestScreen").default },
    { name: "NewPassword", getComponent: () => require("./NewPasswordScreen").default },
];
