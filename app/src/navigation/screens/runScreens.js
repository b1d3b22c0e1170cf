import FixedOnSite from "../../pages/Run/FixedOnSite";
import InspectionCompletion from "../../pages/Run/InspectionCompletion";
import InspectionRun from "../../pages/Run/InspectionRun";
import RunSetupForm from "../../pages/Run/RunSetupForm";
import SelfCheckStart from "../../pages/Run/SelfCheckStart";

export const runScreens = {
  InspectionRun,
  InspectionCompletion,
  RunSetupForm,
  FixedOnSite,
  SelfCheckStart,
};
