import type { Person } from "@/lib/session/schema";

/** Invented names: short, of 12 and 40 characters, accented, Chinese and Arabic. */
// prettier-ignore
const LABELS = [
  "Osk", "Tova", "Imre Nagy", "Lale", "Bram", "Wilhelmina W", "Mark", "Zélie",
  "Sam", "Ana Sofía", "石川", "青禾", "Dev Rao", "Priya", "Jon B", "Mei-Lin",
  "يوسف الحداد", "ليلى منصور", "Søren", "Noor", "Kofi", "Hana",
  "Maximilian Alexander Featherstonehaugh I", "Marguerite-Anne de la Villeneuve-Okonkwo",
  "Maximilian Alexander Fotheringay-Ashdown", "Brill, Edda", "Jon K", "Yara", "Teo", "Ines",
  "D’Arcy O'Neil", "Uma", "阿南", "小满", "Rui", "Greta", "Vik", "Cleo", "Eli", "Fen",
];

/** Men and women alternate. */
export const SAMPLE_PEOPLE: Person[] = LABELS.map((label, index) => ({
  label,
  gender: index % 2 === 0 ? "M" : "F",
}));
