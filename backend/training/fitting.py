"""Fits the chat's classifier with scikit-learn, which the server does not need at run time."""

from collections import Counter
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix
from sklearn.naive_bayes import ComplementNB
from sklearn.svm import LinearSVC

from nawe.chat.classifier import CRISIS_LABEL, Classifier
from nawe.chat.crisis import CrisisKind
from nawe.chat.features import FeatureGroup, Vectorizer, extract_features
from nawe.chat.message import parse_message
from training.samples import Sample

MIN_SAMPLES_PER_FEATURE = 3
SVM_PENALTY = 1
NAIVE_BAYES_SMOOTHING = 0.1
NAIVE_BAYES_WEIGHT = 0.25
COUNT_SMOOTHING = 0.25
MIN_LOG_RATIO = 0.2
LOG_RATIO_EXPONENT = 0.7
MAX_QUANTIZED_WEIGHT = 63

Weights = NDArray[np.float64]


def _fit_vectorizer(rows: Sequence[Sequence[FeatureGroup]]) -> Vectorizer:
    vocabularies, sample_counts = [], []
    for groups in zip(*rows, strict=True):
        counts = Counter(feature for group in groups for feature in set(group.features))
        vocabulary = sorted(feature for feature, count in counts.items() if count >= MIN_SAMPLES_PER_FEATURE)
        vocabularies.append(vocabulary)
        sample_counts += [counts[feature] for feature in vocabulary]
    return Vectorizer(vocabularies, (1 + np.log(len(rows) / np.array(sample_counts))).astype(np.float32))


def _build_matrix(vectorizer: Vectorizer, rows: Sequence[Sequence[FeatureGroup]]) -> csr_matrix:
    indexes, values = zip(*map(vectorizer.build_vector, rows), strict=True)
    row_offsets = np.cumsum([0, *map(len, indexes)])
    return csr_matrix((np.concatenate(values), np.concatenate(indexes), row_offsets), dtype=np.float64)


def _fit_label_weights(matrix: csr_matrix, labels: Sequence[str]) -> tuple[Weights, Weights]:
    """Blend an SVM with naive Bayes, which makes better use of rare features. Labels are in sorted order."""
    svm = LinearSVC(C=SVM_PENALTY, random_state=0).fit(matrix, labels)
    log_weights = ComplementNB(alpha=NAIVE_BAYES_SMOOTHING).fit(matrix, labels).feature_log_prob_
    return svm.coef_ + NAIVE_BAYES_WEIGHT * (log_weights - np.median(log_weights, axis=0)), svm.intercept_


def _fit_crisis_weights(matrix: csr_matrix, is_crisis: NDArray[np.bool_]) -> tuple[Weights, Weights]:
    """Fit an SVM with each feature scaled by the log ratio of its frequency in the two classes."""
    counts = np.array([matrix[mask].getnnz(axis=0) + COUNT_SMOOTHING for mask in (is_crisis, ~is_crisis)])
    frequencies = counts / counts.sum(axis=1, keepdims=True)
    scales = (np.abs(np.log(frequencies[0] / frequencies[1])) + MIN_LOG_RATIO) ** LOG_RATIO_EXPONENT
    svm = LinearSVC(C=SVM_PENALTY, random_state=0).fit(matrix.multiply(scales), is_crisis)
    return svm.coef_ * scales, svm.intercept_


def fit_classifier(samples: Sequence[Sample]) -> Classifier:
    rows = [extract_features(parse_message(sample.text)) for sample in samples]
    labels = [sample.label for sample in samples]
    vectorizer = _fit_vectorizer(rows)
    matrix = _build_matrix(vectorizer, rows)
    label_weights, label_intercepts = _fit_label_weights(matrix, labels)
    crisis_weights, crisis_intercepts = _fit_crisis_weights(matrix, np.isin(labels, list(CrisisKind)))
    weights = np.vstack([label_weights, crisis_weights]).T
    weight_scales = np.abs(weights).max(axis=0) / MAX_QUANTIZED_WEIGHT
    return Classifier(
        vectorizer,
        labels=[*sorted(set(labels)), CRISIS_LABEL],
        weights=np.round(weights / weight_scales).astype(np.int8),
        weight_scales=weight_scales.astype(np.float32),
        intercepts=np.concatenate([label_intercepts, crisis_intercepts]).astype(np.float32),
    )
