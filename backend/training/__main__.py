"""Trains the chat's classifier and writes content/chat/model.npz: `python -m training`."""

import numpy as np

from nawe.chat.classifier import FEATURE_SEPARATOR, MODEL_PATH
from nawe.languages import Language
from training.fitting import fit_classifier
from training.samples import compute_source_digest, load_samples


def main() -> None:
    samples = [sample for language in Language for sample in load_samples(language)]
    classifier = fit_classifier(samples)
    vocabularies = classifier.vectorizer.vocabularies
    np.savez_compressed(
        MODEL_PATH,
        source_digest=compute_source_digest(),
        vocabularies=[FEATURE_SEPARATOR.join(features).encode() for features in vocabularies],
        idf=classifier.vectorizer.idf.astype(np.float16),
        labels=classifier.labels,
        weights=classifier.weights,
        weight_scales=classifier.weight_scales,
        intercepts=classifier.intercepts,
    )
    print(f"Trained on {len(samples)} samples: {len(classifier.weights)} features.")


main()
