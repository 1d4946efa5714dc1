import numpy as np
import pytest

from evaluation.metrics import load_examples
from nawe.chat.classifier import MODEL_PATH
from nawe.chat.words import split_words
from nawe.languages import Language
from training.samples import compute_source_digest, load_samples


def test_model_is_trained_on_the_current_sources():
    with np.load(MODEL_PATH) as model:
        assert model["source_digest"] == compute_source_digest(), "Run `npm run train:chat`."


@pytest.mark.parametrize("split", ["tuning", "held_out"])
@pytest.mark.parametrize("language", Language)
def test_no_evaluation_message_is_a_training_example(language, split):
    training_messages = {tuple(split_words(sample.text)) for sample in load_samples(language)}

    messages = {tuple(split_words(example.text)) for example in load_examples(split, language)}

    assert len(messages & training_messages) == 0
