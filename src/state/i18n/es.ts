import type { en } from './en';

export const es: typeof en = {
  appName: 'Evaluación de la escala de ictus',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  tryAgain: 'Reintentar',
  newAssessment: 'Nueva evaluación',
  total: 'Total',
  noTag: 'Sin etiqueta',
  unknownTime: 'Hora desconocida',
  includesUntestable: 'incluye ítems no evaluables',
  counter: answered => `puntuados ${answered}/15`,
  contentVersion: version => `Versión del contenido ${version}`,
  sources: 'Fuentes',
  disclaimer: {
    title: 'Antes de empezar',
    notice:
      'Esta aplicación apoya el trabajo clínico. No sustituye el juicio profesional ni ofrece un diagnóstico definitivo.',
    unreviewed:
      'Su texto clínico y sus láminas son propios, redactados por un modelo de IA a partir de fuentes públicas, y no los ha revisado ningún profesional clínico. Siga su protocolo local.',
    privacy:
      'Funciona sin conexión y no recopila datos. Las evaluaciones no salen de este dispositivo salvo que usted las comparta.',
    accept: 'Entendido',
  },
  storage: {
    banner: 'Almacenamiento no disponible – los resultados no se guardarán',
    causes: {
      full: 'El dispositivo está lleno. Libere espacio; se intenta guardar con cada cambio.',
      damaged: 'No se pueden leer los datos guardados. Se han dejado intactos.',
      newer:
        'Los datos guardados son de una versión más reciente. Actualice la aplicación para usarlos.',
      inUse:
        'La aplicación está abierta en otro lugar. Ciérrela allí y vuelva a abrirla aquí.',
      slow: 'Los datos guardados no se abrieron a tiempo. Reabra la aplicación tras esta evaluación.',
      unknown: 'Aún puede puntuar una evaluación y compartir su resultado.',
    },
  },
  home: {
    subtitle: 'Los 15 ítems de la escala NIHSS',
    resume: 'Reanudar',
    lastChange: time => `Último cambio: ${time}`,
    draftDamaged:
      'No se pudieron leer algunas respuestas guardadas. Revise cada ítem.',
  },
  unfinished: {
    title: 'Descartar o reanudar',
    body: (tag, answered) =>
      `Hay una evaluación en curso${tag ? ` con la etiqueta «${tag}»` : ''}, con ${answered} de 15 ítems puntuados. Si la descarta, se elimina y empieza una nueva.`,
    discard: 'Descartar',
  },
  exam: {
    tag: 'Etiqueta (opcional)',
    tagHint: 'Sin nombres ni identificadores',
    overLimit: limit =>
      `El límite es de ${limit} caracteres. Se omitió el exceso.`,
    atLeast: band => `Al menos ${band.toLowerCase()}`,
    left: count =>
      count === 1
        ? 'Falta 1 ítem por puntuar'
        : `Faltan ${count} ítems por puntuar`,
    overview: 'Todas las respuestas',
    generalRules: 'Reglas generales',
    notScored: 'Sin puntuar',
    seeNote: 'Vea su nota',
    note: 'Revise',
    coma: 'Coma',
    comaRules: 'Se aplican las reglas de coma',
    side: { left: 'IZQUIERDA del paciente', right: 'DERECHA del paciente' },
    instructions: 'Instrucciones',
    clear: 'Borrar',
    untestable: 'No evaluable',
    untestableShort: 'NE',
    reason: 'Motivo',
    reasonHint: 'Toque uno o escríbalo',
    reasonRequired: 'El motivo es obligatorio',
    timer: {
      seconds: seconds => `${seconds} s`,
      start: seconds => `Medir ${seconds} s`,
      stop: 'Detener el temporizador',
      done: 'Tiempo',
    },
    guidance: 'Orientación',
    guidancePending:
      'La orientación aparece aquí en cuanto la categoría es definitiva.',
    finish: 'Finalizar',
    restart: 'Reiniciar',
    restartTitle: '¿Reiniciar esta evaluación?',
    restartBody: tag =>
      tag
        ? `Se borran todas las puntuaciones. La etiqueta «${tag}» se mantiene. Para otro paciente, inicie una nueva evaluación.`
        : 'Se borran todas las puntuaciones. Esta evaluación no tiene etiqueta.',
  },
  cards: {
    scene: 'Escena',
    objects: 'Objetos',
    sentences: 'Frases',
    words: 'Palabras',
    notValidated: 'Láminas propias, no las validadas.',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
  },
  result: {
    title: 'Resultado',
    reportTitle: 'Evaluación de la escala de ictus',
    tag: tag => `Etiqueta: ${tag}`,
    outOf: maximum => `de ${maximum}`,
    items: 'Ítems',
    onItems: codes =>
      `${codes.length === 1 ? 'ítem' : 'ítems'} ${codes.join(', ')}`,
    untestableItems: 'Ítems no evaluables',
    notes: 'Puntuaciones que revisar',
    disablingQuestion: '¿El déficit es discapacitante?',
    unreadable:
      'No se pudo leer esta evaluación. No se ha cambiado ni eliminado nada.',
    shareText: 'Compartir texto',
    shareOther: 'Compartir con otra aplicación',
    sharePdf: 'Compartir PDF',
    copied: 'Se copió el resumen. Péguelo en su aplicación de mensajería.',
    textFailed:
      'No se pudo compartir el texto. No se cambió nada. Reinténtelo o comparta el PDF.',
    pdfFailed:
      'No se pudo crear o compartir el PDF. No se cambió nada. Compruebe el espacio libre o comparta el texto.',
  },
  history: {
    title: 'Historial',
    empty: 'Aún no hay evaluaciones',
    damaged: 'No se puede leer',
    loadFailed: 'No se pudo leer el historial. No se ha eliminado nada.',
    delete: 'Eliminar',
    deleting: 'Eliminando…',
    deleteLabel: exam => `Eliminar: ${exam}`,
    deleteTitle: '¿Eliminar esta evaluación?',
    deleteBody: exam => `${exam}. No se puede deshacer.`,
    deleteFailedTitle: 'No se eliminó nada',
    deleteFailed:
      'El almacenamiento rechazó el cambio. Reinténtelo o vuelva a abrir la aplicación.',
    deleteAll: 'Eliminar todo',
    deleteAllTitle: '¿Eliminar todas las evaluaciones?',
    deleteAllBody:
      'Se eliminan todas las evaluaciones finalizadas, la que está en curso, las listas guardadas y los PDF temporales. Sus ajustes se mantienen.',
    deleteAllAgainTitle: '¿Eliminarlas definitivamente?',
    deleteAllAgainBody: 'No hay copia de seguridad y no se puede deshacer.',
  },
  contraindications: {
    title: 'Contraindicaciones',
    threshold: 'Definición y umbral',
    guidelineClass: 'En la guía AHA/ASA de 2026',
    rationale: 'Por qué desaconseja la trombólisis',
    management: 'Manejo',
    alternatives: 'Alternativas',
  },
  checklist: {
    title: 'Criterios de trombectomía',
    answers: { yes: 'Sí', no: 'No', unknown: 'No se sabe' },
    info: 'Más información',
    met: 'Criterios cumplidos',
    notMet: criteria => `No se cumple: ${criteria}`,
    incomplete: 'Incompleto',
    fromTotal: total => `Según el total de esta evaluación: ${total}`,
    saved: 'Cada respuesta se guarda con esta evaluación.',
    notSaved:
      'Estas respuestas no se guardan. Para conservarlas, abra la lista desde un resultado.',
    loadFailed:
      'No se pudo leer la lista guardada con esta evaluación. Si responde aquí, la sustituye.',
  },
  about: {
    title: 'Acerca de',
    language: 'Idioma',
    appVersion: version => `Versión de la aplicación ${version}`,
    notice: 'Aviso',
    translation:
      'La versión en español es una traducción propia y no está validada.',
    font: 'Tipografía Public Sans, con licencia SIL Open Font License 1.1.',
  },
};
