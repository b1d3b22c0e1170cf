import InspectionDetail from "../../pages/Schedule/InspectionDetail";
import InspectionForm from "../../pages/Schedule/InspectionForm";
import InspectionList from "../../pages/Schedule/InspectionList";

export const scheduleScreens = { InspectionDetail, InspectionForm, InspectionList };
