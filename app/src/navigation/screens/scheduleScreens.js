import Calendar from "../../pages/Calendar/Calendar";
import InspectionDetail from "../../pages/Schedule/InspectionDetail";
import InspectionForm from "../../pages/Schedule/InspectionForm";
import InspectionList from "../../pages/Schedule/InspectionList";

export const scheduleScreens = { Calendar, InspectionDetail, InspectionForm, InspectionList };
