export { PhrasesScreen as default } from "@/components/phrases/PhrasesScreen";
