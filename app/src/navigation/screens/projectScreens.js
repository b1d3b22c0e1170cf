import DocumentDetail from "../../pages/Documents/DocumentDetail";
import DocumentForm from "../../pages/Documents/DocumentForm";
import DocumentLinkPicker from "../../pages/Documents/DocumentLinkPicker";
import ItemDocuments from "../../pages/Documents/ItemDocuments";
import PlanPinPicker from "../../pages/Documents/PlanPinPicker";
import PlanViewer from "../../pages/Documents/PlanViewer";
import InductionDetail from "../../pages/Inductions/InductionDetail";
import InductionForm from "../../pages/Inductions/InductionForm";
import InductionRegister from "../../pages/Inductions/InductionRegister";
import InductionSigning from "../../pages/Inductions/InductionSigning";
import CoordinatePicker from "../../pages/Projects/CoordinatePicker";
import ProjectDetail from "../../pages/Projects/ProjectDetail";
import ProjectForm from "../../pages/Projects/ProjectForm";
import SiteDetail from "../../pages/Projects/SiteDetail";
import SiteForm from "../../pages/Projects/SiteForm";

export const projectScreens = {
  CoordinatePicker,
  DocumentDetail,
  DocumentForm,
  DocumentLinkPicker,
  InductionDetail,
  InductionForm,
  InductionRegister,
  InductionSigning,
  ItemDocuments,
  PlanPinPicker,
  PlanViewer,
  ProjectDetail,
  ProjectForm,
  SiteDetail,
  SiteForm,
};
