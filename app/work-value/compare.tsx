export { CompareScreen as default } from "@/components/workValue/CompareScreen";
