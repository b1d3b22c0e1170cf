import DocumentDetail from "../../pages/Documents/DocumentDetail";
import DocumentForm from "../../pages/Documents/DocumentForm";
import DocumentLinkPicker from "../../pages/Documents/DocumentLinkPicker";
import PlanPinPicker from "../../pages/Documents/PlanPinPicker";
import PlanViewer from "../../pages/Documents/PlanViewer";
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
  PlanPinPicker,
  PlanViewer,
  ProjectDetail,
  ProjectForm,
  SiteDetail,
  SiteForm,
};
