import SignIn from "../../pages/Auth/SignIn";
import SignUp from "../../pages/Auth/SignUp";

export const signedOutScreens = { SignIn, SignUp };
export const noWorkspaceScreens = { SignIn };
export const accountScreens = {};
