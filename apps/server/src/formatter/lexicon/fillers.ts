import { createAdjectiveForms } from '../morphology/decline-adjective';
import { splitWords } from './split-text';

const SWEARING_ADJECTIVES = splitWords(`
  zasraný zasratý posraný posratý skurvený jebnutý pojebaný vyjebaný drbnutý prekliaty sprostý blbý debilný poondiaty
  zasratučký skurvenský zjebaný jebaný dojebkaný podrbaný drbaný pošahaný šibnutý zatratený zatrachtený prekliatý
  sprepadený blbučký idiotský kokotský chujový prašivý všivavý mizerácky poondený zaondiaty zkurvený posratučký
`)
  .flatMap((adjective) => createAdjectiveForms(adjective))
  .join('|');

/** Fillers and swearing, which are removed. They have the notation of `IDIOMS`. */
export const FILLERS = `
  ${SWEARING_ADJECTIVES}; ten|tá|tú|to|tie|tí ${SWEARING_ADJECTIVES}; no; nó; noo; hej; akože; proste; prosto
  jednoducho; skrátka; ehm; hm; hmm; eee; ee; ééé; éé; aha; nuž; oné; oný; ono; tak nejak; ten oný; tú onú; to oné
  ta co; ta čo; no čo; ta hej; ta nič; ta tak; tak teda; no teda; ako tak; tak či tak; no veď; ďakujem; dovidenia
  dobrý deň; koniec zápisu; no tak; no a; no nič; vieš; viete; vieš čo; vieš ako; chápeš; rozumieš; že jo; jo; šak; veď
  fakt; normálne; reku; okej; oukej; v podstate; v zásade; ako sa hovorí; ako by som povedal; dajme tomu; povedzme
  čo ja viem; paráda; super; bohužiaľ; chvalabohu; a tak ďalej; a hotovo; to je všetko; to je asi všetko
  to je na dnes všetko; a to je všetko; toľko na dnes; čau; ahoj; jasné; jaj; joj; kurva; kurňa; kurník; kurnik šopa
  kua; kurde; kokos; ty kokos; ty vole; sakra; sakriš; dočerta; doprdele; doriti; dopekla; dofrasa
  do frasa|riti|kelu|prdele|piče|pekla|čerta|psej|paroma|boha|šľaka|prčíc|hája|pičky|kotla|prkvančic; do psej matere
  dokelu; dopiče; boha; boha jeho; bohuprisám; pre boha; preboha; ježiš; ježišmária; krucinál; kruci; krucifix; hergot
  himl; fakt už; piči; kokot; jebať; kurvafix; do paroma; doparoma; do psej riti; do riti aj s tým; pre pána; prepána
  panebože; bože; ježišmarja; kristepane; krista; kriste; došľaka; dokotla; doboha; dohája; do pičky matere
  kurde balans; ja sa poseriem; ty brďo; čo už; čo narobíš; no nazdar; nazdar; čože; tentok; tento no; takpovediac
  ako sa to volá; jak sa to volá; ako vravím; ako hovorím; pravdupovediac; počúvaj; počuj; hele; vole; mhm; ehmm; eh
  hmmm; prosím ťa; to je tak všetko; to je celé; to by bolo všetko; no a to je tak všetko; na dnes všetko
  hotovo dvadsať; ta dobre; no dobre; dobre teda; ta ňe; šak hej; chvála bohu; no jo; nojo; nič moc
  no čo ti|vám poviem; celé zle
  tak jo; jojo no; hejže
  hej no; že áno; všakže; že hej; no jasné; jasnačka; no hej; no áno; nuž čo; akožeže; jakože; jako; jakoby
  prostě; normálka; fakticky; viete čo; viete ako; vieš jak; vieš ako to je; veď vieš
  však vieš; chápete; rozumiete; počujte; počúvajte; kukaj; aha no; ehe; eeee; éééé; ém; em; ééém; hmmmm; mmm; ach
  ach jaj; ajaj; ajajaj; och; uf; fú; fúha; fíha; pch; jéjda; jejda; jojój; ojoj; nóó; ako to povedať
  jak to povedať; jak sa hovorí; ako sa vraví; jak sa vraví; ako sa to povie; jak sa to povie; ako by som to povedal
  tak povediac; povedal by som; by som povedal; dá sa povedať; takrečeno; úprimne povedané; pravdu povediac
  medzi nami povedané; aby som nezabudol; nech nezabudnem; a čo ešte; čo som to chcel; mimochodom; čo ti poviem
  čo vám poviem; poviem ti; poviem vám; to ti poviem; verte či nie; čo sa dá robiť; čo naplat; no čo už
  skrátka a dobre; jedným slovom; v princípe; v konečnom dôsledku; koniec koncov; a basta; a šmitec; a šlus
  a je to tak; asi tak nejak; asi toľko; to je asi tak všetko; to by bolo asi všetko; to by bolo na dnes všetko
  to je na dnes asi všetko; to je z mojej strany všetko; koniec hlásenia; dobrý večer; dobrú noc; zdravím; čaute; čauko
  dovi; majte sa; díky; ďakujem pekne; vďaka bohu; bohu vďaka; bohudík; bohuchvála; zaplať pánboh
  chvalapánubohu; žiaľbohu; nedajbože; dajbože; bože môj; bože dobrý; pane bože; pre pána jána; pre pána kráľa; ježiši
  ježišikriste; ježiš mária; ježišmarjá; ježkove oči; ježkovivoči; kriste pane; kristova noho; kristove rany
  do kríža pána; boha tam; boha tvojho; bohajeho; doparomka; parom aby to vzal; čert aby to vzal; šľak aby to trafil
  nech to šľak trafí; aby to porantalo
  do hajzla|sračky|sračiek|kurvy|psích|pčele|pytla|prkna|hajzlu|riťky|ňuchu|čertov|krista|bosorky; do čerta aj s tým
  do kelu aj s tým; do frasa aj s tým; dokurvy; doprčic; doprčíc; dohajzlu; dopsej; dopekla aj s tým; kurva fix
  kurva už; kurva drát; kurvadrát; kurvajs; kurvička; kurňa šopa; kurník šopa; kurnikšopa; kurnik; kurna; kuwa; kurwa
  kurde felek; sakrament; sakramente; sakrafix; sakra práca; safra; safraporte; himlhergot; hergotfix; himmel
  krucipísek; krucinálfagot; krindapána; mordyjé; fras; fras aby to vzal; šľak; šmarja; šmária; piča; pičus; jebem
  jebem ti; jebem to; jebem na to; jebať to; seriem na to; srať na to; kašľať na to; ty kokso; kokso; ty kokot; tyvole
  ty kráso; ty bláho; ty jo; kámo; čoveče; človeče; hrôza; masaker; des; pecka; no super; no paráda; no výborne
  no skvelé; na porazenie; na zbláznenie; na nervy; na posratie; vďakabohu; zbohom
  sviňa|potvora|mrcha|kurva|beštia|striga|piča jedna
  hajzel|debil|somár|blbec|idiot|kokot|chuj|trkvas|magor|kretén jeden
  svine|potvory|mrchy|hajzli|debili|idioti jedny|jedni
`;
