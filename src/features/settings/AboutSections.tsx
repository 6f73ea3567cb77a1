import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { countQuestions } from "@/domain/content";
import { formatCount, formatDate } from "@/lib/format";
import { INDEPENDENCE_NOTICE } from "@/lib/labels";
import { useServices } from "@/lib/services";
import type { Catalog } from "@/question-bank/question-bank";

function buildSections({ contentVersion, lawDate, topics }: Catalog): Record<string, string[]> {
  return {
    "Une application indépendante": [INDEPENDENCE_NOTICE],
    "Le contenu": [
      `Version ${contentVersion} : ${formatCount(
        countQuestions(topics),
        "question",
      )} et ${formatCount(topics.length, "fiche")}.`,
      `Les règles citées suivent les pages de service-public.gouv.fr au ${formatDate(lawDate)}. La plupart des codes cités sont un peu plus anciens : chaque source indique sa date.`,
      "Les questions et les fiches ont été rédigées par une intelligence artificielle, puis vérifiées par une seconde lecture automatique, sans le corrigé. Aucun formateur ne les a relues et aucune ne vient d’un sujet d’examen. En cas de doute, le texte officiel fait foi.",
    ],
    "Vos données": [
      "Vos réponses, vos favoris et vos réglages sont enregistrés sur ce téléphone. Casquette n’a ni compte ni serveur, et n’envoie rien.",
      "Ils font partie de la sauvegarde de votre téléphone si vous l’avez activée, et du fichier que vous pouvez exporter. La lecture à voix haute utilise la voix du téléphone.",
    ],
    "Sources et licences": [
      "Droit : DILA, Légifrance et service-public.gouv.fr (2026), sous Licence Ouverte 2.0.",
      "Départements : INSEE et Etalab (2026), IGN (2018), ministère de la Culture (2023-2025), DREES (2023), ministère chargé des transports (2019-2024), ministère de la Justice (2026), ministère de l’Enseignement supérieur (2025) et DILA (2022-2026), sous Licence Ouverte ; SNCF Gares & Connexions (2024) et © les contributeurs d’OpenStreetMap, sous licence ODbL ; GeoNames (CC BY 4.0) ; UNESCO (CC BY-SA 4.0) ; Wikidata ; OurAirports ; NGA. Données adaptées. Ces organismes ne cautionnent pas l’application.",
      "Police Nunito (SIL Open Font License) et icônes Ionicons (licence MIT).",
    ],
  };
}

export function AboutSections() {
  const sections = buildSections(useServices().questionBank.catalog);
  return Object.entries(sections).map(([title, paragraphs]) => (
    <Card key={title}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="caption">
          {paragraph}
        </AppText>
      ))}
    </Card>
  ));
}
