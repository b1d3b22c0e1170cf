import CoordinatePicker from "../../pages/Projects/CoordinatePicker";
import ProjectDetail from "../../pages/Projects/ProjectDetail";
import ProjectForm from "../../pages/Projects/ProjectForm";
import SiteDetail from "../../pages/Projects/SiteDetail";
import SiteForm from "../../pages/Projects/SiteForm";

export const projectScreens = {
  CoordinatePicker,
  ProjectDetail,
  ProjectForm,
  SiteDetail,
  SiteForm,
};
