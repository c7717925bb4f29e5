from tests.builders import dump_content

EASYLIST_TEXT = "! Licence: https://easylist.to/pages/licence.html\n||a.example^"


def test_credits_the_easylist_authors_once_for_several_lists():
    assert dump_content(EASYLIST_TEXT, EASYLIST_TEXT)["attribution"] == [
        {
            "authors": "The EasyList authors",
            "url": "https://easylist.to/",
            "licenceName": "CC BY-SA 3.0",
            "licenceUrl": "https://creativecommons.org/licenses/by-sa/3.0/",
            "isConverted": True,
        }
    ]


def test_credits_another_list_from_its_own_header():
    text = (
        "# Title: Coast Hosts\n# Homepage: https://coast.example/\n"
        "# License: MIT (https://coast.example/mit)\n0.0.0.0 a.example"
    )

    assert dump_content(text)["attribution"] == [
        {
            "authors": "The Coast Hosts authors",
            "url": "https://coast.example/",
            "licenceName": "MIT",
            "licenceUrl": "https://coast.example/mit",
            "isConverted": True,
        }
    ]


def test_omits_a_homepage_that_is_not_an_http_url():
    text = "! Author: Ada\n! Homepage: javascript:alert(1)\n||a.example^"

    assert dump_content(text)["attribution"] == [{"authors": "Ada", "isConverted": True}]


def test_omits_the_credit_for_a_list_without_a_header():
    assert "attribution" not in dump_content("||a.example^")
