import Branding from "../../pages/Branding/Branding";
import ReportDetail from "../../pages/Reports/ReportDetail";
import ReportForm from "../../pages/Reports/ReportForm";
import ReportSign from "../../pages/Reports/ReportSign";
import SelfCheckReport from "../../pages/Reports/SelfCheckReport";

export const reportScreens = { Branding, ReportDetail, ReportForm, ReportSign, SelfCheckReport };
