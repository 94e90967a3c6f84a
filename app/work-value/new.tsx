export { NewJobScreen as default } from "@/components/workValue/NewJobScreen";
