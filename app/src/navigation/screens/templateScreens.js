import TemplateDetail from "../../pages/Templates/TemplateDetail";
import TemplateDetailsForm from "../../pages/Templates/TemplateDetailsForm";
import TemplateEditor from "../../pages/Templates/TemplateEditor";
import TemplateHistory from "../../pages/Templates/TemplateHistory";
import TemplateImport from "../../pages/Templates/TemplateImport";
import TemplateItemForm from "../../pages/Templates/TemplateItemForm";
import Templates from "../../pages/Templates/Templates";
import TemplateSectionForm from "../../pages/Templates/TemplateSectionForm";

export const templateScreens = {
  Templates,
  TemplateDetail,
  TemplateHistory,
  TemplateEditor,
  TemplateDetailsForm,
  TemplateSectionForm,
  TemplateItemForm,
  TemplateImport,
};
