import DefectDetail from "../../pages/Defects/DefectDetail";
import DefectForm from "../../pages/Defects/DefectForm";
import DefectList from "../../pages/Defects/DefectList";
import Inbox from "../../pages/Notifications/Inbox";

export const defectScreens = { DefectDetail, DefectForm, DefectList, Inbox };
