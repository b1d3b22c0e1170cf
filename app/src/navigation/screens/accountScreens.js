import Account from "../../pages/Account/Account";
import ChangePassword from "../../pages/Account/ChangePassword";
import DeleteAccount from "../../pages/Account/DeleteAccount";
import Profile from "../../pages/Account/Profile";
import AcceptInvite from "../../pages/Auth/AcceptInvite";
import ForgotPassword from "../../pages/Auth/ForgotPassword";
import InviteLink from "../../pages/Auth/InviteLink";
import SignIn from "../../pages/Auth/SignIn";
import SignUp from "../../pages/Auth/SignUp";
import More from "../../pages/More/More";
import Plan from "../../pages/Plan/Plan";
import InviteForm from "../../pages/Team/InviteForm";
import LicenceForm from "../../pages/Team/LicenceForm";
import MemberDetail from "../../pages/Team/MemberDetail";
import MemberForm from "../../pages/Team/MemberForm";
import Team from "../../pages/Team/Team";
import OrganisationForm from "../../pages/Workspace/OrganisationForm";
import OrgPicker from "../../pages/Workspace/OrgPicker";

const inviteScreens = { InviteLink, AcceptInvite };

export const signedOutScreens = { SignIn, SignUp, ForgotPassword, ...inviteScreens };
export const noWorkspaceScreens = {
  OrgPicker,
  OrganisationForm,
  Account,
  ChangePassword,
  DeleteAccount,
  ...inviteScreens,
};
export const accountScreens = {
  ...noWorkspaceScreens,
  More,
  Profile,
  Plan,
  Team,
  InviteForm,
  MemberDetail,
  MemberForm,
  LicenceForm,
};
