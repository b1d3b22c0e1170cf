import ProjectForm from "../../pages/Projects/ProjectForm";

export const projectScreens = { ProjectForm };
