.dev-panel {
  flex: 0 1 660px;
  columns: 300px;
  column-gap: 16px;
}

.card {
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 18px;
  background: #fff;
  color: #111827;
  font: 14px/20px Manrope-Bold;
  break-inside: avoid;

  h2 {
    margin: 0;
    font: 16px/22px Manrope-ExtraBold;
  }

  small {
    display: block;
    color: #5b6472;
    font: 12px/16px Manrope-SemiBold;
  }

  button {
    padding: 8px 10px;
    border: 1px solid #e5e7eb;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:hover {
      background: #ecfdf5;
    }
  }

  label {
    display: flex;
    justify-content: space-between;
    accent-color: #047857;
  }

  .list-item {
    text-align: left;
  }

  .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
}
