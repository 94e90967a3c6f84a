/* Keeps the preview at phone width in a desktop window. */
#root {
    max-width: 430px;
    margin: 0 auto;
    overflow: clip;
    box-shadow: 0 0 0 1px #8884;
}

/* Text fields draw their own focus outline, as they do on a phone. */
input:focus,
textarea:focus {
    outline: none;
}
