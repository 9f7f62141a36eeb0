// The facility picker.
export { FacilityPickerScreen as default } from "@/session/facility-picker-screen";
