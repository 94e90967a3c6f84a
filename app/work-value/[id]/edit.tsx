export { EditJobScreen as default } from "@/components/workValue/EditJobScreen";
